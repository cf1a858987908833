import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskFooter } from './TaskFooter';
import type { ImportFlow } from './useImportFlow';

export interface ChooseFileFooterProps {
  flow: ImportFlow;
  isFirstFile: boolean;
}

export function ChooseFileFooter({
  flow,
  isFirstFile,
}: ChooseFileFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TaskFooter
      label={t(
        isFirstFile ? 'csvImport.chooseFile' : 'csvImport.chooseAnotherFile',
      )}
      icon={FolderOpen}
      progressLabel={t('csvImport.progress.reading')}
      runTask={flow.chooseFile}
    />
  );
}
