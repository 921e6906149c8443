import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Choice } from '@/components/form'
import { BrowseList } from '@/components/listing/browse/BrowseList'
import { MyListings } from '@/components/listing/MyListings'
import { SavedListings } from '@/components/listing/SavedListings'
import { MyRentals } from '@/components/rental/MyRentals'
import { HeaderAction, Screen } from '@/components/ui'
import { useFilterForm } from '@/hooks/listing/useBrowse'
import { useRentOut } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { linkTexts } from '@/lang/links'
import { tabTexts } from '@/lang/navigation'
import { ownListingTexts } from '@/lang/ownListings'
import type { ScreenProps } from '@/navigation/types'
import { column, space } from '@/theme'

const VIEWS = ['browse', 'saved', 'myRentals', 'myListings'] as const

const RentScreen = ({ navigation }: ScreenProps<'Rent'>) => {
  const t = useTexts(browseTexts)
  const tabs = useTexts(tabTexts)
  const links = useTexts(linkTexts)
  const own = useTexts(ownListingTexts)
  const [view, setView] = useState<(typeof VIEWS)[number]>('browse')
  // Held here, so that the filters outlast a look at the other views.
  const filters = useFilterForm()
  const rentOut = useRentOut()

  return (
    <Screen
      title={tabs('Rent')}
      scroll={false}
      actions={(
        <>
          <HeaderAction label={links('enterCode')} onPress={() => navigation.navigate('EnterCode')} />
          <HeaderAction needsServer icon="add" label={own('rentOutShort')} onPress={rentOut.run} />
        </>
      )}
    >
      <Choice
        hideLabel
        label={t('show')}
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        style={styles.views}
      />
      {view === 'browse' && <BrowseList form={filters} />}
      {view === 'saved' && <SavedListings onBrowse={() => setView('browse')} />}
      {view === 'myRentals' && <MyRentals onBrowse={() => setView('browse')} />}
      {view === 'myListings' && <MyListings />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  views: { ...column, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
})

export default RentScreen
