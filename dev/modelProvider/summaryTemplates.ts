import type { Language } from '../../src/domain/language';

const en = {
  surplus:
    'You earned {{income}} and spent {{expenses}}, which leaves {{net}}.',
  deficit:
    'You earned {{income}} and spent {{expenses}}, so you spent {{net}} more than came in.',
  topCategories: 'Most went to {{categories}}.',
  increase: 'Spending was {{difference}} higher than in the previous period.',
  decrease: 'Spending was {{difference}} lower than in the previous period.',
  unchanged: 'Spending was the same as in the previous period.',
  noComparison: 'The previous period has nothing to compare with.',
  categoryIncrease:
    '{{name}} stands out: {{total}}, up from {{previousTotal}}.',
  largestExpense: 'Your largest expense was {{amount}} ({{description}}).',
};

export type SummaryTemplateKey = keyof typeof en;

export const SUMMARY_TEMPLATES: Record<Language, typeof en> = {
  en,
  de: {
    surplus:
      'Du hast {{income}} eingenommen und {{expenses}} ausgegeben, es bleiben {{net}}.',
    deficit:
      'Du hast {{income}} eingenommen und {{expenses}} ausgegeben, also {{net}} mehr, als hereinkam.',
    topCategories: 'Das meiste entfiel auf {{categories}}.',
    increase: 'Die Ausgaben lagen {{difference}} über dem vorigen Zeitraum.',
    decrease: 'Die Ausgaben lagen {{difference}} unter dem vorigen Zeitraum.',
    unchanged: 'Die Ausgaben waren so hoch wie im vorigen Zeitraum.',
    noComparison: 'Im vorigen Zeitraum gibt es nichts zum Vergleichen.',
    categoryIncrease:
      '{{name}} fällt auf: {{total}} statt zuvor {{previousTotal}}.',
    largestExpense: 'Deine größte Ausgabe betrug {{amount}} ({{description}}).',
  },
  es: {
    surplus:
      'Ingresaste {{income}} y gastaste {{expenses}}, así que quedan {{net}}.',
    deficit:
      'Ingresaste {{income}} y gastaste {{expenses}}, es decir, {{net}} más de lo que entró.',
    topCategories: 'La mayor parte fue a {{categories}}.',
    increase: 'Gastaste {{difference}} más que en el periodo anterior.',
    decrease: 'Gastaste {{difference}} menos que en el periodo anterior.',
    unchanged: 'Gastaste lo mismo que en el periodo anterior.',
    noComparison: 'En el periodo anterior no hay nada con que comparar.',
    categoryIncrease:
      'Destaca {{name}}: {{total}}, frente a {{previousTotal}}.',
    largestExpense: 'Tu mayor gasto fue de {{amount}} ({{description}}).',
  },
  fr: {
    surplus:
      'Vous avez reçu {{income}} et dépensé {{expenses}}, il reste donc {{net}}.',
    deficit:
      'Vous avez reçu {{income}} et dépensé {{expenses}}, soit {{net}} de plus que vos revenus.',
    topCategories: 'Principaux postes : {{categories}}.',
    increase:
      'Vous avez dépensé {{difference}} de plus que la période précédente.',
    decrease:
      'Vous avez dépensé {{difference}} de moins que la période précédente.',
    unchanged: 'Vous avez dépensé autant que la période précédente.',
    noComparison: 'La période précédente n’offre aucun point de comparaison.',
    categoryIncrease:
      '{{name}} se démarque : {{total}}, contre {{previousTotal}}.',
    largestExpense:
      'Votre plus grosse dépense était de {{amount}} ({{description}}).',
  },
};
