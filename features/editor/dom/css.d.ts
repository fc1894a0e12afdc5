// Metro bundles the style sheets that a DOM component imports.
declare module '*.css';
