import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import House from 'lucide-react-native/icons/house';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ChooseFileFooter } from './ChooseFileFooter';
import { FileProblemCard } from './FileProblemCard';
import { FormatGuide } from './FormatGuide';
import type { StepProps } from './useImportFlow';

export function IntroductionStep({
  flow,
  refusedFile,
}: StepProps<'introduction'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {/* The key scrolls back to the top, where a refused file's cause is shown. */}
      <ScreenScrollView key={refusedFile?.fileName}>
        {refusedFile ? (
          <FileProblemCard {...refusedFile} />
        ) : (
          <EmptyState
            icon={FileSpreadsheet}
            ringIcons={[House, TrendingUp, PiggyBank, Wallet]}
            title={t('csvImport.introduction.heading')}
            message={t('csvImport.introduction.message')}
          />
        )}
        <FormatGuide />
      </ScreenScrollView>
      <ChooseFileFooter flow={flow} isFirstFile={!refusedFile} />
    </>
  );
}
