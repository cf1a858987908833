import { useTranslation } from 'react-i18next';
import type { Question } from '../../domain/csv/conventions';
import type { RecordType } from '../../domain/csv/exportFormat';
import { SEPARATORS } from '../../domain/numberFormat';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

interface OptionText {
  label: string;
  description: string;
}

interface QuestionText {
  getPrompt(question: Question): string;
  getOptionText(option: Question['options'][number]): OptionText;
}

export function useQuestionText(recordType: RecordType): QuestionText {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { numberFormat } = useAppSelector(selectSettings);
  return {
    getPrompt: ({ name, exampleText }) =>
      t(
        name === 'debitSign'
          ? `csvImport.debitSign.${recordType}.prompt`
          : `csvImport.prompts.${name}`,
        { value: exampleText },
      ),
    getOptionText({ value, reading = '' }) {
      switch (value) {
        case 'negative':
        case 'positive':
        case 'either':
          return {
            label: t(`csvImport.debitSign.${recordType}.${value}`),
            description: t(`csvImport.debitSign.${recordType}.${value}Note`),
          };
        case 'unchanged':
        case 'zero':
          return {
            label: t(`csvImport.answers.${value}`),
            description: t(`csvImport.answers.${value}Note`),
          };
        case 'point':
        case 'comma':
          return {
            label: t(`csvImport.answers.${value}`),
            // Without grouping, which would be as ambiguous as the cell itself.
            description: t(
              reading.includes('.')
                ? 'csvImport.answers.fraction'
                : 'csvImport.answers.integer',
              {
                value: reading.replace('.', SEPARATORS[numberFormat].decimal),
              },
            ),
          };
        default:
          return {
            label: t(`csvImport.answers.${value}`),
            description: formatDate(reading, 'long'),
          };
      }
    },
  };
}
