import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

// The platform gives these host components their role.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isControl({ type, props }) {
    return typeof type === 'string' && (NATIVE_CONTROL_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress));
}

function getSpokenText(node, isHidden) {
    if (typeof node === 'string') {
        return node;
    }
    return isHidden(node) ? '' : node.children.map(child => getSpokenText(child, isHidden)).join('');
}

function describeControl(control, isHidden) {
    const { type, props } = control;
    return {
        role: props.role ?? props.accessibilityRole ?? NATIVE_CONTROL_TYPES.find(nativeType => nativeType === type),
        label: props['aria-label'] ?? props.accessibilityLabel ?? getSpokenText(control, isHidden),
        testID: props.testID,
    };
}

/** Asserts that the screen has controls, and that each has a role and a label with a letter or a digit in it. */
export function expectAccessibleControls() {
    // Controls share most of their ancestors, and the cache checks each one once.
    const cache = new WeakMap();
    const isHidden = node => isHiddenFromAccessibility(node, { cache });
    const controls = screen.UNSAFE_root.findAll(isControl)
        .filter(control => !isHidden(control))
        .map(control => describeControl(control, isHidden));

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, label }) => !role || !/[\p{L}\p{N}]/u.test(label))).toEqual([]);
}
