export function applyCompanyCommand(company, payload) {
  return (
    company && {
      ...company,
      name: payload.name ?? company.name,
      currency: payload.currency ?? company.currency,
    }
  );
}
