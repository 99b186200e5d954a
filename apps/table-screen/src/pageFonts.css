/* The fonts of the server's static pages, which link this file as /screen/pageFonts.css. */
@import '@fontsource/barlow-condensed/700.css';
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
