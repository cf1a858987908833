import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { ColumnsStep } from './ColumnsStep';
import { IntroductionStep } from './IntroductionStep';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function CsvImportScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useImportFlow();
  const { step, isBusy } = flow;

  // Back, by button or gesture, returns one step, and waits for a running task.
  usePreventRemove(isBusy || 'draft' in step, () => {
    if (!isBusy) {
      flow.showPreviousStep();
    }
  });

  return (
    <Screen>
      <NavigationBar title={t(`csvImport.${step.name}.title`)} />
      {step.name === 'introduction' && (
        <IntroductionStep {...step} flow={flow} />
      )}
      {step.name === 'columns' && <ColumnsStep {...step} flow={flow} />}
      {step.name === 'questions' && <QuestionsStep {...step} flow={flow} />}
      {step.name === 'preview' && <PreviewStep {...step} flow={flow} />}
      {step.name === 'result' && <ResultStep {...step} flow={flow} />}
    </Screen>
  );
}
