import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK_HOST } from '../../../dev/localConfig';

test('fetch does not keep its connection alive', async () => {
    const server = createServer((request, serverResponse) => serverResponse.end(request.headers.connection));
    await once(server.listen(0, LOOPBACK_HOST), 'listening');

    const response = await fetch(`http://${LOOPBACK_HOST}:${server.address().port}`).finally(() => server.close());

    expect(await response.text()).toBe('close');
});
