import { defineTexts } from '@slr/lang'

/** How to pay someone. */
export const payToTexts = defineTexts({
  en: {
    own: 'How to pay me',
    ownHint: 'Only people who have agreed to pay you see this. Everyone who owes you is told when it changes.',
    add: 'Add a line',
    other: 'Something else',
    holder: 'Account holder',
    label: 'Name of line %{number}',
    details: 'Details',
    line: 'line %{number}',
    saved: 'Saved',
    newer: 'Changed on another device. Saving replaces this:',
    noLines: 'No details',
    theirs: 'How to pay %{name}',
    copy: 'Copy %{label}',
    changed: 'These details changed on %{date}. Check with %{name} in person or by phone before you pay.',
    kept: 'Details shown: %{lines}',
  },
  fr: {
    own: 'Comment me payer',
    ownHint: 'Seules les personnes qui ont accepté de vous payer le voient. Toutes celles qui vous doivent de l’argent sont prévenues d’un changement.',
    add: 'Ajouter une ligne',
    other: 'Autre',
    holder: 'Titulaire',
    label: 'Nom de la ligne %{number}',
    details: 'Coordonnées',
    line: 'la ligne %{number}',
    saved: 'Enregistré',
    newer: 'Modifié sur un autre appareil. Enregistrer remplace ceci :',
    noLines: 'Aucune coordonnée',
    theirs: 'Comment payer %{name}',
    copy: 'Copier : %{label}',
    changed: 'Ces coordonnées ont changé le %{date}. Vérifiez-les auprès de %{name}, de vive voix, avant de payer.',
    kept: 'Coordonnées affichées : %{lines}',
  },
})
