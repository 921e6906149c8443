import { Menu, Row } from '@/components/ui'
import { useHideDeal } from '@/hooks/useBounds'
import { useTexts } from '@/hooks/useTexts'
import { boundsTexts } from '@/lang/bounds'

/** For a loan or rental that ended without going ahead. */
export const HideEnded = ({ id }: { id: string }) => {
  const t = useTexts(boundsTexts)
  const hide = useHideDeal(id)
  return <Menu><Row icon="visibility-off" title={t('hide')} needsServer onPress={() => hide.run()} /></Menu>
}
