/** iOS resolves a font by PostScript name and Android by file name; they are equal. */
const Fonts = {
  regular: 'Poppins-Regular',
  semiBold: 'Poppins-SemiBold',
};

export default Fonts;
