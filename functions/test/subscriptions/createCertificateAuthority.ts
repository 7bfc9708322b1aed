import { X509Certificate } from "node:crypto";

import jwt from "jsonwebtoken";
import { KJUR } from "jsrsasign";

import { generateKeyPair } from "../accounts/generateKeyPair";

const CA_EXTENSION = { extname: "basicConstraints", cA: true };
// Apple's library requires these marker extensions. Their value is ASN.1 NULL.
const INTERMEDIATE_EXTENSION = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_EXTENSION = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };

function issueCertificate(name, extensions, issuer) {
  const { publicKey, privateKey } = generateKeyPair();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a three-certificate chain with the structure of the App Store's. */
export function createCertificateAuthority(ocspUrl) {
  const ocspExtensions = ocspUrl ? [{ extname: "authorityInfoAccess", array: [{ ocsp: ocspUrl }] }] : [];
  const root = issueCertificate("Test root", [CA_EXTENSION]);
  const intermediate = issueCertificate(
    "Test intermediate",
    [CA_EXTENSION, INTERMEDIATE_EXTENSION, ...ocspExtensions],
    root,
  );
  const leaf = issueCertificate("Test leaf", [LEAF_EXTENSION, ...ocspExtensions], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString("base64"));
  return {
    rootCertificate: root.der,
    signPayload: payload => jwt.sign(payload, leaf.privateKey, { algorithm: "ES256", header: { x5c } }),
  };
}
