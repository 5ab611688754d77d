/** The screens that the development entries add to Settings. */
export const DEVELOPER_SCREENS = [
    { name: 'DeviceChecks', getComponent: () => require('./DeviceChecks').default, options: { title: 'Device Checks' } },
];
