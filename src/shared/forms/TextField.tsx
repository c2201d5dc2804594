import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useController } from 'react-hook-form';
import {
  Keyboard,
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useTextScale } from '../components/AppText';
import { ScrollContext } from '../components/ScrollArea';
import { InSheetContext } from '../components/Sheet';
import { FONT, SPACE, TYPE } from '../constants/tokens';
import { useColors } from '../hooks/useColors';
import { useServices } from '../../services/ServicesContext';
import { FieldFrame, useFieldBox, type FieldProps } from './FieldFrame';

const SHEET_RESIZE_MS = 300;

const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { keyboardType: 'number-pad' },
  // Android's number pads have no colon, so there this is the full keyboard.
  time: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  contact: {
    keyboardType: 'email-address',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
  },
  oneTimeCode: { keyboardType: 'number-pad', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

type TextBoxProps = Pick<FieldProps, 'name' | 'label'> &
  Pick<
    TextInputProps,
    | 'placeholder'
    | 'autoFocus'
    | 'selectTextOnFocus'
    | 'onSubmitEditing'
    | 'style'
  > & {
    holds?: keyof typeof KEYBOARDS;
  };

/** A sheet's button rides on the keyboard, so a field is scrolled clear of both. */
function useClearOfFooter(): Pick<TextInputProps, 'onFocus'> & {
  ref: Ref<TextInput>;
} {
  const scroll = useContext(ScrollContext);
  const inSheet = useContext(InSheetContext);
  const ref = useRef<TextInput>(null);
  const reveal = useCallback(() => {
    if (inSheet && ref.current?.isFocused()) {
      scroll?.reveal(ref.current);
    }
  }, [inSheet, scroll]);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () =>
      setTimeout(reveal, SHEET_RESIZE_MS),
    );
    return () => listener.remove();
  }, [reveal]);
  return { ref, onFocus: () => Keyboard.isVisible() && reveal() };
}

/** The input alone, for fields that lay out their own label. */
export function TextBox({
  name,
  label,
  holds = 'sentence',
  style,
  ...rest
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const { SheetTextInput } = useServices().views;
  const Input = useContext(InSheetContext) ? SheetTextInput : TextInput;
  const clearOfFooter = useClearOfFooter();
  const { field, fieldState } = useController({ name });
  const ink = {
    color: colors.text,
    fontSize: TYPE.body * useTextScale('row'),
  };
  return (
    <Input
      aria-label={label}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      allowFontScaling={false}
      returnKeyType="done"
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accentText}
      style={[useFieldBox(fieldState.invalid), styles.input, ink, style]}
      {...clearOfFooter}
      {...KEYBOARDS[holds]}
      {...rest}
      // A browser selects a moment late, which would swallow the first letter typed.
      selectTextOnFocus={rest.selectTextOnFocus && Platform.OS !== 'web'}
    />
  );
}

export function TextField({
  hint,
  fill,
  ...box
}: FieldProps & TextBoxProps): ReactElement {
  return (
    <FieldFrame name={box.name} label={box.label} hint={hint} fill={fill}>
      <TextBox {...box} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, paddingVertical: SPACE.sm, fontFamily: FONT.regular },
});
