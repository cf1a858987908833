import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Dialog } from '../../components/overlays/Dialog';
import { useOverlayState } from '../../components/overlays/OverlayHost';
import type { BackupProblem } from '../../domain/backup/backupProblem';

export interface ProblemDialogProps {
  problem: BackupProblem;
  onChooseAnother(): void;
}

export function ProblemDialog({
  problem,
  onChooseAnother,
}: ProblemDialogProps): ReactElement {
  const { t } = useTranslation();
  const { close } = useOverlayState();
  const text =
    'lineNumber' in problem
      ? {
          title: t('backup.problems.damaged.title'),
          message: t(`backup.problems.damaged.${problem.cause}`, {
            lineNumber: problem.lineNumber,
          }),
        }
      : {
          title: t(`backup.problems.${problem.cause}.title`),
          message: t(`backup.problems.${problem.cause}.message`),
        };
  return (
    <Dialog
      {...text}
      badge={<IconBadge icon={FileX} color="coral" size={48} />}
      actions={
        <>
          <Button
            label={t('backup.problems.chooseAnother')}
            onPress={() => {
              close();
              onChooseAnother();
            }}
          />
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={close}
          />
        </>
      }
    >
      <AppText weight="medium">{t('backup.problems.unchanged')}</AppText>
    </Dialog>
  );
}
