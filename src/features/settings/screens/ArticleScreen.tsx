import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';

export function ArticleScreen({ route }: RouteProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  return (
    <Screen title={t(`articles.${topic}.title`)}>
      {t(`articles.${topic}.sections`, { returnObjects: true }).map(
        ({ heading, text }) => (
          <Card key={heading}>
            <AppText role="heading" variant="title">
              {heading}
            </AppText>
            <AppText color="secondary">{text}</AppText>
          </Card>
        ),
      )}
    </Screen>
  );
}
