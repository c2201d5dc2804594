import type { ReactElement } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';
import { useColors } from '../hooks/useColors';

/** Defines the fill `url(#id)`, for time that isn't logged. */
export function Hatch({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
        <Path d="M0 8L8 0" stroke={useColors().outline} />
      </Pattern>
    </Defs>
  );
}
