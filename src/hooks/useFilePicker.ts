import { usePlatform } from '../contexts/AppContext';
import type { FileKind } from '../platform/FilePicker';
import { pickedFileChanged } from '../store/sessionSlice';
import { useAction } from './useAction';
import type { Action } from './useAction';
import { useAppDispatch } from './useStore';

/** The URI goes to the store, because the app can lock while the picker is open. */
export function useFilePicker(kind: FileKind, onFailure: () => void): Action {
  const { filePicker } = usePlatform();
  const dispatch = useAppDispatch();
  return useAction(async () => {
    const uri = await filePicker.pickFile(kind);
    if (uri !== null) {
      dispatch(pickedFileChanged(uri));
    }
  }, onFailure);
}
