const fresh = () => ({
  system: 'android' as 'android' | 'ios',
  /** The files of the folder that the user picks, by name. */
  folder: new Map<string, Uint8Array>(),
  /** The copies that the iOS picker has put in the app's temporary folder. */
  copies: new Map<string, Uint8Array>(),
  /** False for a picker that opens the file where it is. */
  picksCopy: true,
  /** The name that the user picks when asked for a file. */
  picks: '',
  cancels: false,
  diskFull: false,
  pickersOpened: 0,
});

/** What the stand-in for expo-file-system below reads and changes. */
export const phone = fresh();

export const resetPhone = (given: Partial<typeof phone> = {}) =>
  Object.assign(phone, fresh(), given);

const coded = (code: string) => Object.assign(new Error(), { code });

const SANDBOX = 'file:///private/var/mobile/Containers/Data/Application/5F3A';

class File {
  name: string;
  uri = new Directory().uri;
  home = phone.folder;

  constructor(place: Directory | string, child?: string) {
    if (child && phone.system === 'android') throw new Error('A content URI has no child paths');
    this.name = child ?? String(place);
  }

  static async pickFileAsync() {
    phone.pickersOpened++;
    if (phone.cancels) return { canceled: true, result: null };
    const result = new File(phone.picks);
    if (phone.system === 'ios' && phone.picksCopy) {
      result.home = phone.copies.set(phone.picks, phone.folder.get(phone.picks));
      result.uri = `${SANDBOX}/tmp/app.daymason.planner-Inbox/${phone.picks}`;
    }
    return { canceled: false, result };
  }

  get exists() {
    return this.home.has(this.name);
  }

  get size() {
    return this.home.get(this.name)?.length ?? null;
  }

  async arrayBuffer() {
    if (!this.exists) throw coded('ERR_UNEXPECTED');
    return new Uint8Array(this.home.get(this.name)).buffer;
  }

  write(bytes: Uint8Array) {
    this.home.set(this.name, phone.diskFull ? bytes.slice(0, 100) : bytes);
    if (phone.diskFull) throw coded('ERR_UNEXPECTED');
  }

  delete() {
    this.home.delete(this.name);
  }
}

class Directory {
  uri =
    phone.system === 'ios'
      ? `${SANDBOX}/Documents/tmp/`
      : 'content://documents/tree/primary%3ADocs/';

  static async pickDirectoryAsync() {
    phone.pickersOpened++;
    if (!phone.cancels) return new Directory();
    throw coded(phone.system === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  }

  createFile(wanted: string) {
    if (phone.system === 'ios' && phone.folder.has(wanted)) throw coded('ERR_FILE_ALREADY_EXISTS');
    let name = wanted;
    for (let copy = 1; phone.folder.has(name); copy++) name = wanted.replace('.', ` (${copy}).`);
    phone.folder.set(name, new Uint8Array());
    return new File(name);
  }
}

/** Behaves as the Kotlin and Swift sources of expo-file-system 57 read. */
export const fileSystem = { Directory, File };
