import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  empty: {
    heading: 'Trouvons votre point de départ',
    title: 'Votre patrimoine commence ici',
    message:
      'Notez vos avoirs et vos dettes d’aujourd’hui. Entre deux bilans, vos revenus et dépenses tiennent le total à jour.',
    addSnapshot: 'Ajouter un premier bilan',
  },
};
