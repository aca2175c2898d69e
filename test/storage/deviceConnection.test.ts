import { connectOnDevice } from '@Storage/deviceConnection';

const mockHandles = [];

// As in expo-sqlite's Kotlin: a second handle shares the first one's connection unless it asks for
// its own, and releasing a handle closes its connection, whoever else holds it.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(_, { useNewConnection = false } = {}) {
    const connection = (!useNewConnection && mockHandles[0]?.connection) || { closed: false };
    mockHandles.push({ connection, release: () => (connection.closed = true) });
    return {
      async getAllAsync() {
        if (connection.closed) throw new Error('NullPointerException');
        return [];
      },
    };
  },
}));

test('a database that was opened again outlives the handle that came before', async () => {
  await connectOnDevice();
  const db = await connectOnDevice();
  mockHandles[0].release();
  await expect(db.query('SELECT id FROM tasks')).resolves.toEqual([]);
});
