import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SettingsRow } from '../../components/SettingsRow';
import type { RecordType } from '../../domain/csv/exportFormat';
import type { ImportPreview } from '../../operations/csv/previewCsvImport';
import { useQuestionText } from './useQuestionText';

export interface AnswersSectionProps {
  preview: ImportPreview;
  recordType: RecordType;
  onChange?(): void;
}

/** The answers, given or inferred, under which the file was read. */
export function AnswersSection({
  preview,
  recordType,
  onChange,
}: AnswersSectionProps): ReactElement {
  const { t } = useTranslation();
  const { getOptionText } = useQuestionText(recordType);
  const selectedOptions = preview.questions.flatMap(({ name, options }) =>
    options.filter(option => option.value === preview.conventions[name]),
  );
  return (
    <Section
      title={t('csvImport.preview.answers')}
      variant="minor"
      accessory={
        <Pill label={t('csvImport.preview.change')} onPress={onChange} />
      }
    >
      <RowGroup>
        {selectedOptions.map(option => (
          <SettingsRow
            key={option.value}
            icon={Check}
            label={getOptionText(option).label}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
