import type * as Native from './page-data';

const text = document.getElementById('page-data')?.textContent;

export const pageData = (text ? JSON.parse(text) : undefined) as typeof Native.pageData;
