import type {
  FileKind,
  FilePicker,
  FileReadResult,
} from '../../src/platform/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** Stands in for the system dialog. Resolves the chosen file, or null on cancel. */
  chooseFile: (kind: FileKind) => Promise<Uint8Array | null> = async () => null;
  private readonly files = new Map<string, Uint8Array>();

  async pickFile(kind: FileKind): Promise<string | null> {
    const bytes = await this.chooseFile(kind);
    if (!bytes) {
      return null;
    }
    const uri = `content://documents/${this.files.size}`;
    this.files.set(uri, bytes);
    return uri;
  }

  async readFile(uri: string, maxByteCount: number): Promise<FileReadResult> {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`No file at ${uri}`);
    }
    return bytes.length > maxByteCount
      ? { status: 'tooLarge' }
      : { status: 'success', bytes };
  }
}
