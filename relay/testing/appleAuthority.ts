import {
  sign,
  X509Certificate,
  type KeyPairKeyObjectResult,
} from "node:crypto";
import { KJUR } from "jsrsasign";
import { makeEcKeys, toPem } from "./storeServer";

interface Party {
  name: string;
  keys: KeyPairKeyObjectResult;
}

// The extensions by which Apple's library knows the App Store's certificates.
const INTERMEDIATE_MARK = { extname: "1.2.840.113635.100.6.2.1", extn: "0500" };
const LEAF_MARK = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const IS_AUTHORITY = { extname: "basicConstraints", cA: true };

// Issues a certificate as DER. It names no revocation service.
function issue(
  subject: Party,
  issuer: Party,
  ext: { extname: string }[],
): Buffer {
  const pem = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: "200101000000Z",
    notafter: "491231000000Z",
    sbjpubkey: toPem(subject.keys.publicKey),
    ext,
    sigalg: "SHA256withECDSA",
    cakey: toPem(issuer.keys.privateKey),
  }).getPEM();
  return new X509Certificate(pem).raw;
}

// Makes a certificate chain shaped like Apple's, which signs transactions as the App Store does.
export function createAppleAuthority() {
  const root = { name: "Test Root", keys: makeEcKeys() };
  const intermediate = { name: "Test Intermediate", keys: makeEcKeys() };
  const leaf = { name: "Test Signer", keys: makeEcKeys() };
  const rootCertificate = issue(root, root, [IS_AUTHORITY]);
  const x5c = [
    issue(leaf, intermediate, [LEAF_MARK]),
    issue(intermediate, root, [IS_AUTHORITY, INTERMEDIATE_MARK]),
    rootCertificate,
  ].map((certificate) => certificate.toString("base64"));

  function signTransaction(transaction: object): string {
    const signed = [{ alg: "ES256", x5c }, transaction]
      .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
      .join(".");
    const signature = sign("sha256", Buffer.from(signed), {
      key: leaf.keys.privateKey,
      dsaEncoding: "ieee-p1363",
    });
    return `${signed}.${signature.toString("base64url")}`;
  }

  return { rootCertificate, signTransaction };
}
