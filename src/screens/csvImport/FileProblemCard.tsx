import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import {
  MAX_FILE_MEGABYTES,
  type FileProblem,
} from '../../domain/csv/importProblems';
import { spacing } from '../../styles/tokens';

export interface FileProblemCardProps {
  fileName: string;
  problem: FileProblem;
}

export function FileProblemCard({
  fileName,
  problem,
}: FileProblemCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <ListRow
        leading={<IconBadge icon={FileX} color="coral" />}
        title={
          <AppText variant="emphasis">
            {t('csvImport.introduction.refusal')}
          </AppText>
        }
        subtitle={fileName}
      />
      <AppText style={styles.message}>
        {t(`csvImport.fileProblems.${problem.cause}`, {
          megabytes: MAX_FILE_MEGABYTES,
          lineNumber: problem.lineNumber,
          names: problem.columnNames?.join(', '),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxs },
  message: { lineHeight: 22 },
});
