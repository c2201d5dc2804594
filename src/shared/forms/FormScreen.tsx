import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../store/hooks';
import { Button, type ButtonProps } from '../components/Button';
import { Screen, type ScreenProps } from '../components/Screen';
import { useSingleAttempt } from '../hooks/useAttempt';
import { useAskToDiscard, useSaveOnce, type FormProps } from './useZodForm';

type FormScreenProps<Typed extends FieldValues, Clean> = FormProps<
  Typed,
  Clean
> &
  Pick<
    ScreenProps,
    'title' | 'subtitle' | 'headerAction' | 'onBack' | 'pinned'
  > & {
    /** Where to go once saved. Left out, it is back. */
    goOn?(): void;
    /** Whether earlier steps hold something unsaved. */
    hasUnsaved?: boolean;
    /** What saving will do, where that isn't plain from the fields. */
    aboveButton?: ReactNode;
    /** Another way to be done, such as deleting. It too may resolve to "stay". */
    alternative?: Pick<ButtonProps, 'label' | 'icon' | 'kind'> & {
      run(): Promise<unknown>;
    };
  };

/** A form with its button at the foot. It leaves once saved, and asks before losing anything. */
export function FormScreen<Typed extends FieldValues, Clean>({
  title,
  subtitle,
  headerAction,
  onBack,
  pinned,
  goOn,
  hasUnsaved = false,
  alternative,
  aboveButton,
  children,
  ...props
}: PropsWithChildren<FormScreenProps<Typed, Clean>>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const { attempt } = useSingleAttempt();
  const done = useRef(false);
  const hideToast = useFeedback(state => state.hideToast);
  // An earlier screen's toast would cover fields, with its Undo beside Save.
  useEffect(hideToast, [hideToast]);

  function leave(): void {
    done.current = true;
    (goOn ?? navigation.goBack)();
  }
  const { save, busy } = useSaveOnce(props, leave);

  usePreventRemove(
    props.form.formState.isDirty || hasUnsaved,
    async ({ data }) => {
      if (done.current || (await askToDiscard())) {
        navigation.dispatch(data.action);
      }
    },
  );

  return (
    <Screen
      {...{ title, subtitle, headerAction, onBack, pinned }}
      footer={
        <>
          {aboveButton}
          <Button
            label={props.saveLabel ?? t('common.save')}
            onPress={save}
            busy={busy}
          />
        </>
      }
    >
      <FormProvider {...props.form}>{children}</FormProvider>
      {alternative && (
        <Button
          {...alternative}
          onPress={() =>
            attempt(
              async () =>
                !done.current &&
                (await alternative.run()) !== 'stay' &&
                leave(),
            )
          }
        />
      )}
    </Screen>
  );
}
