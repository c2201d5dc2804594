import { useContext, useRef, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import type { SignaturePadHandle } from '../../services/nativeViews';
import { useServices } from '../../services/ServicesContext';
import { useLogbook } from '../../store/hooks';
import { lastSignature } from '../../store/queries/signingQueries';
import { useQuery } from '../../store/useQuery';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Row } from '../components/Layout';
import { ScrollContext } from '../components/ScrollArea';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { FieldFrame } from './FieldFrame';

const name = 'signature';

/** `earlier` is a signature that the signer may apply with a tap, in place of drawing. */
export function SignatureField({
  label,
  earlier,
}: {
  label: string;
  earlier?: string | null;
}): ReactElement {
  const [applied, setApplied] = useState<string | null>(null);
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
    setValue(name, async () => applied ?? pad.current?.read() ?? null, {
      shouldDirty: true,
    });
  }

  /** Wipes the pad, and puts `png` in its place if there is one. */
  function replaceWith(png: string | null): void {
    pad.current?.clear();
    setApplied(png);
    clearErrors(name);
    setValue(name, png && (async () => png), { shouldDirty: true });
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
          onPress={() => replaceWith(null)}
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
        {!!applied && (
          <View
            accessible
            role="img"
            aria-label={t('signature.last')}
            style={[StyleSheet.absoluteFill, styles.applied]}
          >
            <Image
              source={{ uri: `data:image/png;base64,${applied}` }}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
        )}
      </View>
      {!!earlier && (
        <Button
          kind="secondary"
          icon="history"
          label={t('signature.useLast')}
          disabled={!!applied}
          onPress={() => replaceWith(earlier)}
        />
      )}
    </FieldFrame>
  );
}

export function DriverSignatureField(): ReactElement {
  const { t } = useTranslation();
  const remembered = useLogbook(state => state.preferences.lastSignature ?? '');
  return (
    <SignatureField
      label={t('signature.driver')}
      earlier={useQuery(lastSignature, remembered).data}
    />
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
    applied: { padding: SPACE.md, backgroundColor: colors.paper },
    image: { flex: 1 },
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
