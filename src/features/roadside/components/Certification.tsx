import type { ReactElement } from 'react';
import { CERTIFICATION, dateAndTime } from '../../../documents/wording';
import type { Letterhead } from '../../../domain/records';
import type { Minute } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card, Section } from '../../../shared/components/Card';
import { SignatureImage } from '../../../shared/components/SignatureImage';

interface CertificationProps {
  letterhead: Letterhead;
  signedAt: Minute | null;
  signature?: string;
}

export function Certification({
  letterhead: { driverName, homeTz },
  signedAt,
  signature,
}: CertificationProps): ReactElement {
  return (
    <Section title="Certification">
      <Card>
        {signedAt === null ? (
          <AppText variant="strong">Not certified</AppText>
        ) : (
          <>
            <AppText variant="strong">{CERTIFICATION}</AppText>
            <SignatureImage png={signature} signer={driverName} />
            <AppText variant="small">{`${driverName}, ${dateAndTime(
              homeTz,
              signedAt,
            )}`}</AppText>
          </>
        )}
      </Card>
    </Section>
  );
}
