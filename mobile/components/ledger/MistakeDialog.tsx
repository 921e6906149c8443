import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Dialog, Row, RowWindow } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import type { LedgerPartProps } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { askToCorrect, newestFirst, paymentStatusOf } from './entries'

const FIRST_SHOWN = 5

/** "Something is wrong" on the deal as a whole: asks what. `children` are the deal's own further rows. */
export const MistakeDialog = ({ view, ask, children, onClose }: LedgerPartProps & { children?: ReactNode, onClose: () => void }) => {
  const moves = useTexts(ledgerMoveTexts)
  const { t, term, money, entryName } = useLedgerWords(view)
  const { principalMinor, standing: { payments, reliefs } } = view
  return (
    <Dialog title={moves('whatIsWrong')} closeLabel={moves('back')} onClose={onClose}>
      <View>
        {principalMinor !== undefined && (
          <Row icon="payments" title={t('sumLent')} detail={money(principalMinor)} onPress={() => ask({ action: 'correct' })} />
        )}
        {children}
        <RowWindow
          rows={newestFirst(payments, reliefs)}
          first={FIRST_SHOWN}
          renderRow={(entry) => (
            <Row
              key={entry.id}
              icon="receipt-long"
              title={entryName(entry)}
              detail={'paidOn' in entry ? term(paymentStatusOf(view, entry)) : undefined}
              onPress={() => askToCorrect({ view, ask }, entry)}
            />
          )}
        />
      </View>
    </Dialog>
  )
}
