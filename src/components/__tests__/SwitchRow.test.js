import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import SwitchRow from '../controls/SwitchRow';

test.each([false, true])('a press on the caption inverts isOn %s', isOn => {
    const onChange = jest.fn();
    render(
        <SwitchRow label="Cover" isOn={isOn} onChange={onChange}>
            <Text>Cover</Text>
        </SwitchRow>,
    );

    fireEvent.press(screen.getByText('Cover', { includeHiddenElements: true }));

    expect(onChange.mock.calls).toEqual([[!isOn]]);
});
