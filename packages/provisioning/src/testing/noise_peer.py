"""One end of a setup session in dissononce, an independent Noise implementation.

Usage: noise_peer.py phone|meter PROLOGUE KEY, in hex; KEY is the meter's public or private key.
Reads lines of `COMMAND HEX` and answers each with a line of hex.
"""

import sys

from dissononce.cipher.aesgcm import AESGCMCipher
from dissononce.dh.x25519.x25519 import X25519DH
from dissononce.dh.private import PrivateKey
from dissononce.hash.sha256 import SHA256Hash
from dissononce.processing.handshakepatterns.interactive.NK import NKHandshakePattern
from dissononce.processing.impl.cipherstate import CipherState
from dissononce.processing.impl.handshakestate import HandshakeState
from dissononce.processing.impl.symmetricstate import SymmetricState

is_phone = sys.argv[1] == "phone"
prologue, key = (bytes.fromhex(argument) for argument in sys.argv[2:])

dh = X25519DH()
symmetric = SymmetricState(CipherState(AESGCMCipher()), SHA256Hash())
handshake = HandshakeState(symmetric, dh)
keys = {"rs": dh.create_public(key)} if is_phone else {"s": dh.generate_keypair(PrivateKey(key))}
handshake.initialize(NKHandshakePattern(), is_phone, prologue, **keys)
ciphers = None

for line in sys.stdin:
    command, _, argument = line.strip().partition(" ")
    data = bytes.fromhex(argument)
    answer = bytearray()
    if command == "write":
        ciphers = handshake.write_message(b"", answer)
    elif command == "read":
        ciphers = handshake.read_message(data, answer)
    elif command == "session":
        answer = symmetric.get_handshake_hash()
    elif command == "seal":
        answer = ciphers[0 if is_phone else 1].encrypt_with_ad(b"", data)
    elif command == "open":
        answer = ciphers[1 if is_phone else 0].decrypt_with_ad(b"", data)
    print(answer.hex(), flush=True)
