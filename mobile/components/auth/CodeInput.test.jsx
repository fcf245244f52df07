import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../localization/i18n';
import CodeInput from './CodeInput';

describe('CodeInput', () => {
  it.each([
    { action: 'a typed digit', text: '4829137', expectedCode: '7' },
    { action: 'a pasted code', text: '482913 105 226', expectedCode: '105226' },
    { action: 'a backspace', text: '48291', expectedCode: '48291' },
  ])('reports $expectedCode for $action after a refused code', async ({ text, expectedCode }) => {
    const handleChange = jest.fn();
    await render(<CodeInput value="482913" isInvalid onChange={handleChange} />);

    await fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

    expect(handleChange).toHaveBeenCalledWith(expectedCode);
  });
});
