import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ConventionValue, Question } from '../../domain/csv/conventions';
import { getRecordType } from '../../domain/csv/layout';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { TaskFooter } from './TaskFooter';
import type { StepProps } from './useImportFlow';
import { useQuestionText } from './useQuestionText';

export function QuestionsStep({
  flow,
  draft,
  preview,
}: StepProps<'questions'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { getPrompt, getOptionText } = useQuestionText(
    getRecordType(draft.table),
  );

  function getAnswer({
    name,
    needsAnswer,
  }: Question): ConventionValue | undefined {
    return (
      draft.answers[name] ??
      (needsAnswer ? undefined : preview.conventions[name])
    );
  }

  function setAnswer({ name }: Question, value: ConventionValue): void {
    haptics.trigger('selection');
    const answers = { ...draft.answers, [name]: value };
    flow.showStep({ name: 'questions', preview, draft: { ...draft, answers } });
  }

  function renderOption(
    question: Question,
    option: Question['options'][number],
  ): ReactElement {
    const { label, description } = getOptionText(option);
    const isSelected = option.value === getAnswer(question);
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        aria-busy={flow.isBusy}
        disabled={flow.isBusy}
        leading={<RadioMark isSelected={isSelected} />}
        title={label}
        subtitle={description}
        onPress={() => setAnswer(question, option.value)}
      />
    );
  }

  const unansweredCount = preview.questions.filter(
    question => !getAnswer(question),
  ).length;

  return (
    <>
      <ScreenScrollView>
        <AppText color="textSecondary">
          {t('csvImport.questions.message')}
        </AppText>
        {preview.questions.map(question => (
          <RowGroup
            key={question.name}
            role="radiogroup"
            aria-label={getPrompt(question)}
            header={
              <View style={styles.prompt}>
                <AppText
                  variant="caption"
                  weight="medium"
                  color="textSecondary"
                >
                  {t('csvImport.line', { lineNumber: question.lineNumber })}
                </AppText>
                <AppText role="heading" variant="emphasis">
                  {getPrompt(question)}
                </AppText>
              </View>
            }
          >
            {question.options.map(option => renderOption(question, option))}
          </RowGroup>
        ))}
      </ScreenScrollView>
      <TaskFooter
        label={
          unansweredCount > 0
            ? t('csvImport.questions.remaining', { count: unansweredCount })
            : t('common.continue')
        }
        isDisabled={unansweredCount > 0}
        progressLabel={t('csvImport.progress.reading')}
        runTask={onProgress => flow.previewDraft(draft, onProgress)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2, paddingTop: 14, paddingBottom: spacing.xxs },
});
