import { msg, t } from '@lingui/core/macro';

import { getI18n } from '../locale';

const to = String.raw`C:\x64\u0041 \o/`;

test('the t macro keeps escape sequences in a value', () => {
    expect(t`To ${to}`).toBe(`To ${to}`);
});

test("a creation's instance keeps escape sequences in a value", () => {
    expect(getI18n('zh-Hans-CN')._(msg`To ${to}`)).toContain(to);
});
