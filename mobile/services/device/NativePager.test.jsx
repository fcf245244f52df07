import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import NativePager from './NativePager';

describe('NativePager', () => {
  it('reports the index of the selected page', async () => {
    const handleIndexChange = jest.fn();
    await render(
      <NativePager onIndexChange={handleIndexChange}>
        <Text>First</Text>
        <Text>Second</Text>
      </NativePager>,
    );

    await fireEvent(screen.root, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(handleIndexChange).toHaveBeenCalledWith(1);
  });
});
