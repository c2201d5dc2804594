import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components/Banner';
import { Button, type ButtonProps } from '../../../shared/components/Button';

export function CallButton({
  failure,
  ...button
}: ButtonProps & { failure: string | null }): ReactElement {
  return (
    <>
      {failure && (
        <Banner icon="alert-outline" tone="warning" message={failure} />
      )}
      <Button {...button} />
    </>
  );
}
