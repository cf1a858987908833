import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../Button';
import { Dialog } from './Dialog';
import { useShowOverlay } from './OverlayHost';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ChoiceOptions<Value> extends DialogText {
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

interface ConfirmationOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with the chosen value, or `undefined` on cancellation. */
  askChoice<const Value>(
    options: ChoiceOptions<Value>,
  ): Promise<Value | undefined>;
  confirmAction(options: ConfirmationOptions): Promise<boolean>;
  confirmDiscard(): Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const showOverlay = useShowOverlay();

  return useMemo(() => {
    function askChoice<Value>({
      title,
      message,
      cancelLabel,
      choices,
    }: ChoiceOptions<Value>): Promise<Value | undefined> {
      return showOverlay<Value>(close => (
        <Dialog
          title={title}
          message={message}
          actions={
            <>
              {choices.map(({ value, label, variant }) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant}
                  onPress={() => close(value)}
                />
              ))}
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant={choices.length > 1 ? 'text' : 'secondary'}
                onPress={close}
              />
            </>
          }
        />
      ));
    }

    async function confirmAction({
      confirmLabel,
      isDestructive,
      ...text
    }: ConfirmationOptions): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await askChoice({
          ...text,
          choices: [{ value: true, label: confirmLabel, variant }],
        })) ?? false
      );
    }

    function confirmDiscard(): Promise<boolean> {
      return confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      });
    }

    return { askChoice, confirmAction, confirmDiscard };
  }, [showOverlay, t]);
}
