import type { csvImport as english } from '../en/csvImport';

export const csvImport: typeof english = {
  introduction: {
    title: 'Importer un CSV',
    heading: 'Apportez votre historique',
    message:
      'Le fichier est lu sur ce téléphone, et rien n’est enregistré sans votre accord.',
    formats: 'Fichiers acceptés',
    refusal: 'Import impossible',
  },
  formats: {
    spreadsheet: {
      name: 'Tableau',
      description:
        'Une ligne par date et une colonne par compte. Vous choisirez ensuite la catégorie et la devise de chaque colonne.',
    },
    snapshots: {
      name: 'Bilans',
      description:
        'Une ligne par solde, comme dans l’export de Dotworth. Les colonnes « label » et « note » sont facultatives.',
    },
    transactions: {
      name: 'Opérations',
      description:
        'Une ligne par opération, comme dans l’export de Dotworth. La colonne « note » est facultative. Les lignes importées ne se répètent pas.',
    },
  },
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  progress: {
    reading: 'Lecture du fichier…',
    saving: 'Enregistrement…',
  },
  line: 'Ligne {{lineNumber}}',
  lineLabel: 'Ligne',
  kinds: {
    asset: 'Actif',
    liability: 'Passif',
    income: 'Revenu',
    expense: 'Dépense',
  },
  fileProblems: {
    duplicateColumn:
      'Deux colonnes portent le même nom : {{names}}. Renommez ou supprimez l’une d’elles.',
    empty: 'Le fichier est vide.',
    missingColumns:
      'Une liste d’opérations ou de soldes doit aussi avoir ces colonnes : {{names}}.',
    noHeader:
      'Aucun tableau trouvé. Il faut une ligne de noms de colonnes et, dessous, une colonne de dates, comme dans les exemples. Enregistrez-le en « CSV UTF-8 ».',
    noRows: 'Le fichier a des noms de colonnes, mais aucun montant en dessous.',
    notUtf8:
      'Le fichier n’est pas du texte UTF-8. Ouvrez-le dans votre tableur et enregistrez-le en « CSV UTF-8 ».',
    secondHeader:
      'Un second tableau, avec d’autres colonnes, commence à la ligne {{lineNumber}}. Enregistrez chaque tableau dans son propre fichier.',
    tooLarge:
      'Le fichier dépasse {{megabytes}} Mo. Découpez-le par année et importez les parties une à une.',
    unmatchedQuote:
      'La ligne {{lineNumber}} contient un guillemet qui ne ferme pas sa cellule : impossible de séparer les lignes suivantes. Retirez-le et réessayez.',
    workbook:
      'C’est un classeur, pas un fichier CSV. Ouvrez-le dans votre tableur et enregistrez la feuille en « CSV UTF-8 ».',
  },
  rowProblems: {
    categoryTooLong:
      'La catégorie « {{value}} » dépasse {{nameLength}} caractères.',
    currencyMismatch:
      '« {{value}} » devrait être en {{currency}}, mais indique une autre devise.',
    duplicateDate: 'Une ligne précédente porte déjà la date « {{value}} ».',
    emptyAmount: 'Le montant manque.',
    emptyCategory: 'La catégorie manque.',
    emptyCurrency: 'La devise manque.',
    emptyDate: 'La date manque.',
    extraCells:
      'Plus de cellules que de noms de colonnes. Mettez entre guillemets le texte ou les nombres qui contiennent le séparateur.',
    futureDate:
      '« {{value}} » est dans le futur, ce qu’un bilan ne peut pas être.',
    invalidAmount:
      '« {{value}} » n’est pas un montant. Écrivez un nombre simple.',
    invalidCurrency:
      '« {{value}} » n’est pas un code de devise accepté, comme EUR.',
    invalidDate: '« {{value}} » n’est pas une date valide.',
    invalidKind:
      'Le type doit être « asset » ou « liability », pas « {{value}} ».',
    invalidType:
      'Le type doit être « income » ou « expense », pas « {{value}} ».',
    tooManyDecimals:
      '« {{value}} » a plus de décimales que {{currency}} n’en a.',
    tooManyDigits: '« {{value}} » a plus de {{digitCount}} chiffres.',
    zeroAmount: 'Une opération ne peut pas être nulle.',
  },
  columns: {
    title: 'Associer les colonnes',
    message:
      'Ce sont des suggestions. Touchez une colonne pour changer sa catégorie ou sa devise, ou pour l’ignorer.',
    allSkipped:
      'Toutes les colonnes sont ignorées. Touchez-en une et faites-en un actif ou un passif pour continuer.',
    skipped: 'Ignorées',
    calculated: 'Semble calculée',
    unnamed: 'Colonne {{number}}',
    roleLabel: 'Contenu de la colonne',
    roles: {
      asset: 'Actif',
      liability: 'Passif',
      skip: 'Ignorer',
    },
    skipNote:
      'Cette colonne est ignorée. Ignorez les totaux pour qu’aucun solde ne compte deux fois.',
  },
  questions: {
    title: 'À propos du fichier',
    message:
      'Certaines cellules se lisent de plusieurs façons. Chaque réponse vaut pour tout le fichier.',
    remaining_one: 'Encore {{count, integer}} question',
    remaining_other: 'Encore {{count, integer}} questions',
  },
  prompts: {
    dateOrder: 'Quelle date est « {{value}} » ?',
    monthDay: 'À quel jour correspond « {{value}} » ?',
    decimalSeparator: 'Combien vaut « {{value}} » ?',
    blankBalance: 'Que signifie une cellule vide sous « {{value}} » ?',
  },
  answers: {
    DMY: 'Jour en premier',
    MDY: 'Mois en premier',
    YMD: 'Année en premier',
    first: 'Premier jour du mois',
    last: 'Dernier jour du mois',
    point: 'Nombres comme 1,234.56',
    comma: 'Nombres comme 1.234,56',
    integer: '{{value}}, un nombre entier',
    fraction: '{{value}}, avec trois décimales',
    unchanged: 'Vide signifie inchangé',
    unchangedNote: 'Le solde précédent est reporté',
    zero: 'Vide signifie zéro',
    zeroNote: 'Le compte était vide ou clos',
  },
  debitSign: {
    snapshots: {
      prompt: '« {{value}} » est-il une somme que vous devez ?',
      negative: 'Les dettes sont négatives',
      negativeNote: 'Oui, et une positive est un crédit',
      positive: 'Les dettes sont positives',
      positiveNote: 'Non, une négative est un crédit',
      either: 'Dettes des deux signes',
      eitherNote: 'Oui, et les positives aussi',
    },
    transactions: {
      prompt: '« {{value}} » est-il une somme dépensée ?',
      negative: 'Les dépenses sont négatives',
      negativeNote: 'Oui, et une positive est un remboursement',
      positive: 'Les dépenses sont positives',
      positiveNote: 'Non, une négative est un remboursement',
      either: 'Dépenses des deux signes',
      eitherNote: 'Oui, et les positives aussi',
    },
  },
  preview: {
    title: 'Aperçu',
    nothingNew: 'Rien à ajouter',
    nothingNewNote: 'Vos données restent inchangées.',
    duplicates: {
      snapshots_one: '{{count, integer}} bilan existe déjà et est ignoré.',
      snapshots_other:
        '{{count, integer}} bilans existent déjà et sont ignorés.',
      transactions_one:
        '{{count, integer}} opération existe déjà et est ignorée.',
      transactions_other:
        '{{count, integer}} opérations existent déjà et sont ignorées.',
    },
    conflicts_one:
      '{{count, integer}} date a déjà un bilan avec d’autres soldes. Le vôtre est conservé, celui du fichier est ignoré.',
    conflicts_other:
      '{{count, integer}} dates ont déjà un bilan avec d’autres soldes. Les vôtres sont conservés, ceux du fichier sont ignorés.',
    incomplete_one:
      '{{count, integer}} bilan a une ligne erronée et est ignoré en entier, car son patrimoine net serait faux.',
    incomplete_other:
      '{{count, integer}} bilans ont une ligne erronée et sont ignorés en entier, car leur patrimoine net serait faux.',
    problems_one: '{{count, integer}} ligne non importable',
    problems_other: '{{count, integer}} lignes non importables',
    problemsNote:
      'Vous pouvez corriger le fichier et le réimporter. Rien n’est ajouté deux fois.',
    reversed_one: '{{count, integer}} montant de signe opposé',
    reversed_other: '{{count, integer}} montants de signe opposé',
    reversedNote: {
      snapshots:
        'Un compte à découvert est ajouté au passif, et une dette créditrice à l’actif.',
      transactions:
        'Un remboursement est ajouté en revenu, et un revenu restitué en dépense.',
    },
    writtenAs: 'Ligne {{lineNumber}} : {{value}}',
    newCategories_one: '{{count, integer}} nouvelle catégorie',
    newCategories_other: '{{count, integer}} nouvelles catégories',
    entries: {
      snapshots_one: '{{count, integer}} solde à ajouter',
      snapshots_other: '{{count, integer}} soldes à ajouter',
      transactions_one: '{{count, integer}} opération à ajouter',
      transactions_other: '{{count, integer}} opérations à ajouter',
    },
    showAll: 'Tout voir',
    answers: 'Lecture du fichier',
    change: 'Modifier',
    ignoredColumns: 'Colonnes non importées : {{names}}',
    confirm: {
      snapshots_one: 'Importer {{count, integer}} bilan',
      snapshots_other: 'Importer {{count, integer}} bilans',
      transactions_one: 'Importer {{count, integer}} opération',
      transactions_other: 'Importer {{count, integer}} opérations',
    },
  },
  result: {
    title: 'Import terminé',
    heading: {
      snapshots_one: '{{count, integer}} bilan importé',
      snapshots_other: '{{count, integer}} bilans importés',
      transactions_one: '{{count, integer}} opération importée',
      transactions_other: '{{count, integer}} opérations importées',
    },
    problems_one:
      '{{count, integer}} ligne erronée a été ignorée. Corrigez-la et réimportez le fichier.',
    problems_other:
      '{{count, integer}} lignes erronées ont été ignorées. Corrigez-les et réimportez le fichier.',
    view: {
      snapshots: 'Voir les bilans',
      transactions: 'Voir les opérations',
    },
    importAnother: 'Importer un autre fichier',
  },
};
