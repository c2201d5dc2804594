import { useContext, useRef, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Row } from '../components/Layout';
import { ScrollContext } from '../components/ScrollArea';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import type { SignaturePadHandle } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import { FieldFrame } from './FieldFrame';

const name = 'signature';

export function SignatureField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignaturePad } = useServices().views;
  const scroll = useContext(ScrollContext);
  const pad = useRef<SignaturePadHandle>(null);
  const { setValue, clearErrors } = useFormContext();
  const { fieldState } = useController({ name });

  function endStroke(): void {
    scroll?.holdStill(false);
    // These move the page, so they wait until the finger has lifted.
    Keyboard.dismiss();
    clearErrors(name);
    setValue(name, async () => pad.current?.read() ?? null, {
      shouldDirty: true,
    });
  }

  function clear(): void {
    pad.current?.clear();
    setValue(name, null, { shouldDirty: true });
  }

  return (
    <FieldFrame name={name}>
      <Row>
        <AppText variant="smallStrong" color="secondary" fill>
          {label}
        </AppText>
        <Button
          kind="quiet"
          icon="eraser"
          label={t('signature.clear')}
          onPress={clear}
        />
      </Row>
      <View style={[styles.pad, fieldState.invalid && styles.invalid]}>
        <SignaturePad
          ref={pad}
          label={t('signature.pad')}
          onStrokeStart={() => scroll?.holdStill(true)}
          onStrokeEnd={endStroke}
        />
        <View style={styles.line} />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    pad: {
      height: 150,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.outline,
      backgroundColor: colors.paper,
    },
    invalid: { borderColor: colors.over },
    line: {
      position: 'absolute',
      left: SPACE.md,
      right: SPACE.md,
      bottom: SPACE.xl,
      height: 1,
      pointerEvents: 'none',
      backgroundColor: colors.paperRule,
    },
  }),
);
