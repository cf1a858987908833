import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ConventionValue, Question } from '../../domain/csv/conventions';
import { getRecordType } from '../../domain/csv/layout';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/tokens';
import { AnswerRow } from './AnswerRow';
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
            {question.options.map(option => (
              <AnswerRow
                key={option.value}
                {...getOptionText(option)}
                isSelected={option.value === getAnswer(question)}
                isBusy={flow.isBusy}
                onPress={() => setAnswer(question, option.value)}
              />
            ))}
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
