export const systemSettings = {open: () => window.alert('On a phone, this opens Settings.')};
