import Share from 'react-native-share';

const share = {
  /**
   * Opens the system share sheet. It rejects only if sharing fails. It says
   * nothing about delivery, and on Android it may never settle.
   */
  shareFiles: async paths => {
    const urls = paths.map(path => `file://${path}`);
    await Share.open({
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      failOnCancel: false,
      excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
    });
  },
};

export default share;
