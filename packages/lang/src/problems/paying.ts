import { definePhrases } from '../defineTexts'

/** How to pay someone, a loan's form, and past payments read from a spreadsheet. */
export const payingProblems = definePhrases({
  en: {
    iban_wrong: 'This is not a valid IBAN. Check it for a mistyped or missing character.',
    pay_to_changed_elsewhere: 'These details were changed on another device. Check them before you save.',
    rate_unreadable: 'Enter a yearly rate of at most 36, such as 4.5.',
    split_missing: 'Enter a number of installments, or an amount per payment.',
    sheet_too_large: 'This is too long for a list of payments. The most is %{max} kB.',
    sheet_too_many: 'At most %{max} payments can be entered.',
    sheet_no_payments: 'No payments were found. Each row needs a day and an amount, such as 2025-03-01; 350.00',
    sheet_bad_day: 'It has no day that can be read. Write it as 2025-03-01.',
    sheet_day_to_come: 'Its day has not come yet.',
    sheet_day_too_early: 'Its day is before the money was lent.',
    sheet_no_amount: 'It has no amount.',
    sheet_extra_cell: 'It has more cells than the headings. Put an amount with a comma in quotes.',
  },
  fr: {
    iban_wrong: 'Cet IBAN n’est pas valide. Vérifiez qu’aucun caractère n’est erroné ou manquant.',
    pay_to_changed_elsewhere: 'Ces coordonnées ont été modifiées sur un autre appareil. Vérifiez-les avant d’enregistrer.',
    rate_unreadable: 'Saisissez un taux annuel de 36 au plus, comme 4,5.',
    split_missing: 'Saisissez un nombre d’échéances ou un montant par paiement.',
    sheet_too_large: 'C’est trop long pour une liste de paiements. Le maximum est de %{max} ko.',
    sheet_too_many: 'Vous pouvez saisir %{max} paiements au plus.',
    sheet_no_payments: 'Aucun paiement trouvé. Chaque ligne doit porter un jour et un montant, comme 2025-03-01 ; 350,00',
    sheet_bad_day: 'Elle n’a pas de jour lisible. Écrivez-le ainsi : 2025-03-01.',
    sheet_day_to_come: 'Son jour n’est pas encore arrivé.',
    sheet_day_too_early: 'Son jour précède la remise de l’argent.',
    sheet_no_amount: 'Elle n’a pas de montant.',
    sheet_extra_cell: 'Elle a plus de cellules que les en-têtes. Mettez entre guillemets un montant à virgule.',
  },
})
