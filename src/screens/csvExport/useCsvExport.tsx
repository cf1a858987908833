import { useCallback } from 'react';
import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { CsvExportSheet } from './CsvExportSheet';

/** Returns a function that opens the export sheet. It needs the store and an `OverlayHost`, but no navigator. */
export function useCsvExport(): () => void {
  const showOverlay = useShowOverlay();
  return useCallback(() => {
    showOverlay(() => <CsvExportSheet />);
  }, [showOverlay]);
}
