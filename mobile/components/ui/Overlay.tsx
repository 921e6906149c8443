import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { use, useEffect, useEffectEvent, type ReactNode } from 'react'
import { BackHandler, KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

export interface OverlayProps {
  label: string
  onClose: () => void
  children: ReactNode
}

/** A layer over the whole app. It is no native modal, because iOS cannot open a picker or share sheet while one closes. */
export const Overlay = ({ onClose, children }: OverlayProps) => {
  const navigation = use(NavigationContext)
  const route = use(NavigationRouteContext)

  // The newest listener gets the Back button, so each layer subscribes only as it opens.
  const close = useEffectEvent(onClose)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close()
      return true
    })
    return () => subscription.remove()
  }, [])

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <KeyboardAvoidingView behavior="padding" aria-modal style={StyleSheet.absoluteFill}>
            <View style={styles.room}>{children}</View>
          </KeyboardAvoidingView>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  )
}

const styles = StyleSheet.create({ room: { flex: 1 } })
