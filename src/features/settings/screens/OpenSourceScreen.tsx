import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Note } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { Tappable } from '../../../shared/components/Tappable';
import { SPACE } from '../../../shared/constants/tokens';
import licenses from '../utils/licenses.json';

function LibraryCard({
  name,
  license,
  copyright,
}: (typeof licenses.packages)[number]): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Tappable
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      style={[useCardSurface(), styles.card]}
    >
      <Row>
        <AppText variant="smallStrong" fill>
          {name}
        </AppText>
        <Pill color="accentText" label={license} />
      </Row>
      {!!copyright && <Note>{copyright}</Note>}
      {open && (
        <AppText variant="small">
          {licenses.texts.find(each => each.license === license)?.text}
        </AppText>
      )}
    </Tappable>
  );
}

export function OpenSourceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('licenses.title')} scrolls={false}>
      <FlatList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LibraryCard {...item} />}
        ListHeaderComponent={<Note>{t('licenses.intro')}</Note>}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
  card: { gap: SPACE.xs, padding: SPACE.md },
});
