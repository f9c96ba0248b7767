import Notice from './Notice';

/** Shows the failure, if any, of exportState, which is the result of useExport. */
const ExportErrorNotice = ({exportState}) => {
  if (exportState.writeError) {
    return (
      <Notice tone="danger" message="Export failed — check free storage." />
    );
  }
  if (exportState.shareError) {
    return <Notice tone="danger" message="Sharing failed. Please try again." />;
  }
  return null;
};

export default ExportErrorNotice;
