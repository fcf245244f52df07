import { OverlayProvider } from '@gluestack-ui/overlay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from '../../context/OverlayContext';
import ConfirmProvider from './ConfirmProvider';

/**
 * Draws two layers over the screens: sheets, then the confirmation dialog. They are views and not
 * native modals, because iOS cannot present a modal, or the camera, while another modal is closing.
 */
export default function OverlayHost({ children }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <OverlayContext value={setOpenCount}>
      <ConfirmProvider>
        <OverlayProvider>
          <View aria-hidden={openCount > 0} collapsable={false} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </OverlayProvider>
      </ConfirmProvider>
    </OverlayContext>
  );
}
