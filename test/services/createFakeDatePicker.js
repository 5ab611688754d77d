import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

// React Native's Button warns under Jest on Android, where its ripple finds no native view.
function DialogButton({ title, onPress }) {
    return (
        <Pressable role="button" onPress={onPress}>
            <Text>{title}</Text>
        </Pressable>
    );
}

function PickerDialog({ label, initialValue, onConfirm, onDismiss }) {
    const [value, setValue] = useState(initialValue);

    return (
        <View>
            <TextInput accessibilityLabel={label} value={value} onChangeText={setValue} />
            <DialogButton title="Cancel" onPress={() => onDismiss()} />
            <DialogButton title="OK" onPress={() => onConfirm(value)} />
        </View>
    );
}

/** Creates a date picker whose dialogs are a field labelled "Selected date" or "Selected time", with OK and Cancel. */
export function createFakeDatePicker() {
    return {
        DatePickerDialog: ({ isoDate, ...props }) => (
            <PickerDialog label="Selected date" initialValue={isoDate} {...props} />
        ),
        TimePickerDialog: ({ isoTime, ...props }) => (
            <PickerDialog label="Selected time" initialValue={isoTime} {...props} />
        ),
    };
}
