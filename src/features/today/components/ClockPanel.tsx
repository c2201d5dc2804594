import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { RULES, type Rule } from '../../../domain/hours/ruleBooks';
import { Row } from '../../../shared/components/Layout';
import { useClocks } from '../../../store/hooks';
import { ClockCard } from './ClockCard';
import { CountingSheet } from './CountingSheet';
import { Headline } from './Headline';

/** The part of Today that follows the clock. */
export function ClockPanel(): ReactElement {
  const navigation = useNavigation();
  const clocks = useClocks();
  const [explaining, setExplaining] = useState(false);
  const onPress: Partial<Record<Rule, () => void>> = {
    drive11: () => setExplaining(true),
    window14: () => setExplaining(true),
    cycle: () => navigation.navigate('Recap'),
  };
  return (
    <>
      <Row gap="xs" align="stretch">
        {RULES.map(rule => {
          const reading = clocks.readings[rule];
          return (
            reading && (
              <ClockCard
                key={rule}
                rule={rule}
                reading={reading}
                onPress={onPress[rule]}
              />
            )
          );
        })}
      </Row>
      <Headline clocks={clocks} />
      {explaining && (
        <CountingSheet clocks={clocks} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}
