import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { Note } from './AppText';

export function SignatureImage({
  png,
  signer,
}: {
  png?: string;
  signer: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!png) {
    return <Note color="overText">{t('signature.unreadable')}</Note>;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('signature.of', { signer })}
      style={styles.paper}
    >
      <Image
        source={{ uri: `data:image/png;base64,${png}` }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    paper: {
      padding: SPACE.sm,
      borderRadius: RADIUS.small,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.paper,
    },
    image: { height: 64 },
  }),
);
