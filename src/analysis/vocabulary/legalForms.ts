/** Case-sensitive, because "sa" and "spa" are also words. A form comes before its shorter spellings. */
export const LEGAL_FORMS = `GmbH & Co. KG, GmbH & Co KG, GMBH & CO. KG, AG & Co. KG, SE & Co. KG,
  GmbH, GMBH, Gmbh, gGmbH, mbH, GesmbH, Ges.m.b.H., AG, KGaA, KG, OHG, oHG, GbR, UG, SE, eG, e.V.,
  e. V., e.K., e. K., e.U., a.G., a. G., a.G, SA, S.A.S., S.A.R.L., S.A., S.A, Sàrl, SÀRL, Sarl,
  SARL, sàrl, S.à r.l., S.à.r.l., SAS, SASU, EURL, SCI, SELARL, SPRL, Sagl, SAGL, S.r.l.s., S.r.l.,
  S.r.l, S.r.I., S.R.L., S.R.L, s.r.l., s.r.l, Srls, Srl, SRL, srl, S.p.A., S.p.A, S.P.A., S.P.A,
  S.p.a., s.p.a., SpA, SPA, S.n.c., S.N.C., s.n.c., Snc, SNC, snc, S.a.s., s.a.s., Sas, Ltd., Ltd,
  LTD., LTD, Limited, LIMITED, LLC, L.L.C., LLP, PLC, Plc, plc, Inc., Inc, INC., INC, Corp., Corp,
  Corporation, B.V., BV, N.V., S.L., ApS, Oy, s.r.o.`.split(/,\s*/);
