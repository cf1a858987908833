import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/category';
import type { RowProblem } from '../../domain/csv/importProblems';
import { MAX_AMOUNT_DIGITS } from '../../domain/money';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface ProblemRowProps {
  problem: RowProblem;
}

const MAX_VALUE_LENGTH = 40;

export function ProblemRow({ problem }: ProblemRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { cause, lineNumber, value, currency } = problem;
  return (
    <ListRow
      leading={
        <View accessible style={styles.tile}>
          <AppText variant="label" color="negative" shrinkToFit>
            {t('csvImport.lineLabel')}
          </AppText>
          <AppText weight="bold" color="negative" shrinkToFit>
            {lineNumber}
          </AppText>
        </View>
      }
      title={
        <AppText>
          {t(`csvImport.rowProblems.${cause}`, {
            value:
              value.length > MAX_VALUE_LENGTH
                ? `${value.slice(0, MAX_VALUE_LENGTH)}…`
                : value,
            currency,
            digitCount: MAX_AMOUNT_DIGITS,
            nameLength: MAX_CATEGORY_NAME_LENGTH,
          })}
        </AppText>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.negativeSurface,
  },
}));
