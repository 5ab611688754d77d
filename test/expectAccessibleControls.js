import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

// The platform gives these host components their role.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isControl({ type, props }) {
    return typeof type === 'string' && (NATIVE_CONTROL_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress));
}

function getSpokenText(node) {
    if (typeof node === 'string') {
        return node;
    }
    return isHiddenFromAccessibility(node) ? '' : node.children.map(getSpokenText).join('');
}

function describeControl(control) {
    const { type, props } = control;
    return {
        role: props.role ?? props.accessibilityRole ?? NATIVE_CONTROL_TYPES.find(nativeType => nativeType === type),
        label: props['aria-label'] ?? props.accessibilityLabel ?? getSpokenText(control),
        testID: props.testID,
    };
}

/** Asserts that the screen has controls, and that each has a role and a label with a letter or a digit in it. */
export function expectAccessibleControls() {
    const controls = screen.UNSAFE_root.findAll(isControl)
        .filter(control => !isHiddenFromAccessibility(control))
        .map(describeControl);

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, label }) => !role || !/[\p{L}\p{N}]/u.test(label))).toEqual([]);
}
