import {
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type RefObject,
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
    | 'returnKeyType'
    | 'submitBehavior'
    | 'style'
  > & {
    holds?: keyof typeof KEYBOARDS;
    onFocus?(): void;
    onBlur?(): void;
  };

/** The keyboard shrinks a sheet, so the field in use is scrolled back into view. */
function useStayInView(): {
  ref: RefObject<TextInput | null>;
  reveal(): void;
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
  return { ref, reveal: () => Keyboard.isVisible() && reveal() };
}

/** The input alone, for fields that lay out their own label. */
export function TextBox({
  name,
  label,
  holds = 'sentence',
  style,
  onFocus,
  onBlur,
  ...rest
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const { ref, reveal } = useStayInView();
  const { field, fieldState } = useController({ name });
  // Lets the form move the focus here.
  useImperativeHandle(field.ref, () => ref.current);
  const ink = {
    color: colors.text,
    fontSize: TYPE.body * useTextScale('row'),
  };
  return (
    <TextInput
      aria-label={label}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onFocus={() => {
        reveal();
        onFocus?.();
      }}
      onBlur={() => {
        field.onBlur();
        onBlur?.();
      }}
      allowFontScaling={false}
      returnKeyType="done"
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accentText}
      style={[useFieldBox(fieldState.invalid), styles.input, ink, style]}
      ref={ref}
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
